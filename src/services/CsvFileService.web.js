const objectUrls = [];

export async function shareCsvFile(fileName, csvText) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csvText], { type: 'text/csv' }));
  link.download = fileName;
  objectUrls.push(link.href);
  link.click();
}

export function deleteCsvFiles() {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
