// Excel holds a phone number typed as 0612345678 as 612345678, and shows the zero through a format
// such as 0000000000 or 0#" "##" "##" "##" "##. The workbook reader ignores formats.

const attribute = (tag, name) => tag.match(new RegExp(` ${name}="([^"]*)"`))?.[1];

const paddedWidthOf = formatCode => {
  const digits = formatCode.replace(/&quot;|[-\\ ()]/g, '');
  return /^0[0#]{1,19}$/.test(digits) ? digits.length : 0;
};

/** Returns a function that turns a sheet's zero-padded numbers into the text that Excel shows. */
export const createZeroPadder = stylesXml => {
  const widthOfFormat = new Map(
    stylesXml
      .match(/<numFmt [^<>]*>/g)
      ?.map(tag => [attribute(tag, 'numFmtId'), paddedWidthOf(attribute(tag, 'formatCode') ?? '')])
  );
  const cellStyles = stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  const widths = cellStyles.map(tag => widthOfFormat.get(attribute(tag, 'numFmtId')));

  const pad = (cell, tag, digits) => {
    const width = (attribute(tag, 't') ?? 'n') === 'n' && widths[attribute(tag, 's')];
    if (!width) return cell;
    return `<c r="${attribute(tag, 'r')}" t="str"><v>${digits.padStart(width, '0')}</v>`;
  };
  return xml =>
    widths.some(Boolean)
      ? Buffer.from(String(xml).replace(/(<c [^<>]*>)<v>(\d+)<\/v>/g, pad))
      : xml;
};
