// One picked and resized image that is not a photo of a trail: a cover or an avatar.

import { toast } from '../../services/notices';
import { t } from '../../i18n';
import { appendImage, fingerprint, inspect, resize } from './images/process';
import { Refusal } from './images/types';
import { releasePicked } from './pick/copies';
import { refusalOf } from './queue/add';
import { addressOf } from './queue/store';
import { chooseFiles } from './usePhotoPicker';

/** The form has the part `image`, and `uri` shows it. Null when the user cancelled or was told why. */
export async function pickPicture(): Promise<{ form: FormData; uri: string } | null> {
  const [file] = await chooseFiles({ most: 1, withPlaces: false });
  if (!file) return null;
  try {
    const reason = refusalOf(file);
    if (reason || !file.content) throw new Refusal(reason ?? 'notKept');
    const facts = await inspect(file.content);
    // Refuses a file that was cut short.
    await fingerprint(file.content, facts.format);
    const { image } = await resize(file.content, facts);
    const form = new FormData();
    appendImage(form, 'image', image);
    return { form, uri: addressOf(image).uri };
  } catch (error) {
    toast(t(error instanceof Refusal ? `uploads.reasons.${error.reason}` : 'uploads.pickerFailed'));
    return null;
  } finally {
    releasePicked([file]);
  }
}
