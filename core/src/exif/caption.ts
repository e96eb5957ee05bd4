// The caption that a person wrote. Cameras fill EXIF's ImageDescription with text of their own, so
// that tag is never read. Editors copy it into the others, so those are checked for filler.

import { strFromU8 } from 'fflate';
import { limits } from '../limits';
import { textOf, type RawTags } from './tags';

const FILLER = [
  /^[A-Z\d .,-]{0,24}(DIGITAL (STILL )?CAMERA|Digital (Still )?Camera)[A-Z\d .-]{0,12}$/,
  /^(sony dsc|samsung( csc| camera pictures| techwin)?|konica minolta|digital (image|stillcamera))$/i,
  /^(exif_jpeg_\w+|default|untitled|unknown|null|none|n\/a|description|image|picture|my beautiful picture|screenshot)$/i,
  // The shooting modes of Huawei and others.
  /^(cof|dav|dig|edf|fbt|hdr|hdrpl|mde|nor|oznor|ptr|qrf|rbt|rbsh|rpt|rhdr|sdr|smart|vivi|bty|btr|btf)(_?(soft|vivid|[A-Z]{2}))?$/,
  /^(DCIM[\\/\d]|Maker:|<.*>$|\{.*\}$|\w+=.*;)/,
  // A file's name.
  /^(\S+\.(jpe?g|heic|png|tiff?|dng)|_?(img|dsc[fn]?|pxl|dji|gopr|pict|p)[_-]?\d[\d_-]*)$/i,
  /^(processed|created|edited|made|shot|generated) (with|by|using) (vsco|gimp|snapseed|dxo|moldiv|rookie|focos|hipstamatic|prisma)/i,
  /^HDRtist /,
  /^[\d\s!-/:-@[-`{-~\ufffd]*$/,
];

type Alternative = { value?: unknown; attributes?: { lang?: unknown } };

/** XMP gives a text in each of several languages, or a list of names. */
export function xmpText(value: unknown): string {
  if (!Array.isArray(value)) return textOf(value);
  const texts = value as (Alternative | null)[];
  return textOf((texts.find((text) => text?.attributes?.lang === 'x-default') ?? texts[0])?.value);
}

/** IPTC is UTF-8 or Latin-1, and seldom says which. */
function iptcText(value: unknown): string {
  if (!Array.isArray(value)) return '';
  const bytes = Uint8Array.from(value as number[]);
  const text = strFromU8(bytes);
  return text.includes('\ufffd') ? strFromU8(bytes, true) : text;
}

const tidy = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0b-\x1f\ud800-\udfff]/gu, '')
    .trim();

function shortened(text: string): string {
  const characters = [...text];
  if (characters.length <= limits.captionMax) return text;
  return `${characters
    .slice(0, limits.captionMax - 1)
    .join('')
    .trimEnd()}…`;
}

export function captionOf({ sidecar, exif = {}, xmp = {}, iptc = {} }: RawTags): string | null {
  const [make, model] = [textOf(exif.Make), textOf(exif.Model)];
  const labels = [make, model, `${make} ${model}`, xmpText(xmp.creator)]
    .concat([exif.Artist, exif.Copyright, exif.Software].map(textOf))
    .map((label) => label.toLowerCase());
  const caption = [
    sidecar?.caption ?? '',
    xmpText(xmp.description),
    iptcText(iptc['Caption/Abstract']),
  ]
    .map((text) => shortened(tidy(text)))
    .find((text) => !labels.includes(text.toLowerCase()) && !FILLER.some((one) => one.test(text)));
  return caption ?? null;
}
