import sharp from 'sharp';

export const plainImage = (width, height, background = 'navy') =>
  sharp({ create: { width, height, channels: 4, background } });

export function avatarForm(bytes, name = 'me.jpg', type = 'image/jpeg') {
  const form = new FormData();
  form.set('avatar', new Blob([bytes], { type }), name);
  return form;
}
