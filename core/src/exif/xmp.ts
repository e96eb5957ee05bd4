// XMP packets, wherever they come from.

import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader from 'exifreader';
import { strToU8 } from 'fflate';
import { valuesOf, type Tags } from './tags';

const PACKET_START = strToU8('<?xpacket begin=""?>');

function elementIn(text: string, name: string): string | undefined {
  const start = text.indexOf(`<${name}`);
  const end = text.indexOf(`</${name}>`, start);
  return start < 0 || end < 0 ? undefined : `${text.slice(start, end)}</${name}>`;
}

const parser = new DOMParser({ onError: onErrorStopParsing });

/**
 * Neither Hermes nor a web worker has a DOMParser of its own. This one is given the packet alone,
 * since editors that write a shorter packet over a longer one leave the old end behind it.
 */
export const domParser = {
  parseFromString: (text: string, type: string) =>
    parser.parseFromString(
      elementIn(text, 'x:xmpmeta') ?? elementIn(text, 'rdf:RDF') ?? text,
      type,
    ),
};

/** Empty for what is not XMP. */
export function xmpTagsOf(packet: Uint8Array): Tags {
  // The reader knows a bare packet only by this header, which sidecar files seldom have.
  const bytes = new Uint8Array(PACKET_START.length + packet.length);
  bytes.set(PACKET_START);
  bytes.set(packet, PACKET_START.length);
  try {
    return valuesOf(ExifReader.load(bytes.buffer, { expanded: true, domParser }).xmp);
  } catch {
    return {};
  }
}
