// FileReader heeds a byte-order mark, while `file.text()` takes everything for UTF-8.
export const pickedText = ({ file }) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
