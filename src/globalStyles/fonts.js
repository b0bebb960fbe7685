// Each is both the font's PostScript name, which iOS goes by, and its file's name, for Android.
export const FONTS = { regular: 'RobotoSlab-Regular', bold: 'RobotoSlab-SemiBold' };

export const TYPE = {
  figure: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

// The phone's text size goes up to 3.6 times, which leaves no page between header and footer.
export const LARGEST_SCALES = { scrolling: 2, footer: 1.5, fixed: 1.2 };
