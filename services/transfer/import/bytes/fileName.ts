export const withoutExtension = (fileName: string) => fileName.replace(/\.[a-z]{1,4}$/i, '');
