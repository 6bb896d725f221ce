export const sharing = {
  /** Downloads the file. */
  async shareFile({ uri, file_name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = file_name;
    link.click();
  },
};
