import { LIMITS } from '@dayround/domain';

const chooseFiles = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });

const resize = async file => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.photoSide / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/jpeg', 0.8);
  return { uri, bytes: (uri.length * 3) / 4 };
};

/** The camera and the library alike are the browser's file chooser. */
export const pickPhotos = async () => {
  if (sessionStorage.deniesPhotos === 'true') return { photos: [], problem: 'denied' };
  const files = await chooseFiles();
  const photos = await Promise.all(files.map(file => resize(file).catch(() => null)));
  return {
    photos: photos.filter(Boolean),
    problem: photos.includes(null) ? 'notImage' : undefined,
  };
};
