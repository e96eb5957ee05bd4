// Uploads.

export const UploadsHost = () => null;
