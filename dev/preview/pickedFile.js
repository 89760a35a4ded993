/** Wraps a web `File` in the shape that the file picker service returns. */
export function createPickedFile(file) {
  return {
    name: file.name,
    size: file.size,
    formDataValue: file,
    readLeadingText: (byteCount) => file.slice(0, byteCount).text(),
  }
}
