/** The dev server answers a POST of `{ html }` to this path with the PDF. */
export const PDF_ENDPOINT_PATH = '/dev-api/pdf';
