// What lies among the photos in a folder without being one, and is no failure to leave behind.

/** Hidden files, and the thumbnail stores of systems, archives and network drives. */
const SYSTEM_NAME = /^(\..*|__MACOSX|@eaDir|\$RECYCLE\.BIN|Icon\r|archive_browser\.html)$/i;
/** Edits, ratings, previews and catalogues, as cameras, editors and photo exports write them. */
const SIDECAR = /\.(aae|bin|ctg|db|dop|ind|ini|json|lrv|on1|pp3|thm|xml|xmp)$/i;
const PHOTO = /\.(avif|heic|heif|hif|jpe?g|png|webp)$/i;
/** A raw file or the clip of a live photo, when a photo of the same name lies beside it. */
const TWIN = /\.(arw|cr[23]|dng|mov|mp4?|nef|nrw|orf|pef|raf|rw2|srw)$/i;

/** A Pixel's motion photo is `a.MP.jpg`, and Takeout puts its clip beside it as `a.MP`. */
const stemOf = (path: string) => path.replace(/(\.mp)?\.\w+$/i, '').toLowerCase();

/** Whatever else is not a photo stays, so that the queue can say why it was not added. */
export function withoutSideFiles<File extends { path: string }>(files: File[]): File[] {
  const photos = new Set(files.flatMap(({ path }) => (PHOTO.test(path) ? stemOf(path) : [])));
  return files.filter(({ path }) => {
    // The first name is what was dropped. A folder was then chosen, whatever it is called.
    const [dropped = '', ...inside] = path.split('/').slice(1);
    const names = inside.length > 0 ? inside : [dropped];
    if (names.some((name) => SYSTEM_NAME.test(name)) || SIDECAR.test(path)) return false;
    return !(TWIN.test(path) && photos.has(stemOf(path)));
  });
}
