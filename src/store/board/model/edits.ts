import * as v from 'valibot';
import { OrientationSchema } from '../../lib/orientation';
import { StoredMarkSchema, storedMark } from '../../marks/model/storedMarks';
import { CornersSchema } from '../../paper/model/placing';

/** What was done to the camera's frame to make a photo. */
export const EditsSchema = v.object({
  look: v.object({ corners: v.nullable(CornersSchema), orientation: OrientationSchema }),
  marks: v.array(StoredMarkSchema),
});

export type Edits = v.InferOutput<typeof EditsSchema>;

/** Android cannot read back a record of over 2 MB. This is about 180,000 points of ink. */
const MAX_STORED_LENGTH = 1_800_000;

/** Undefined if the finished picture hides nothing of the frame, or the edits are too large to keep. */
export function storedEdits({ look, marks }: Edits): object | undefined {
  const stored = { look, marks: marks.map(storedMark) };
  const isEdited = look.corners !== null || marks.length > 0;
  return isEdited && JSON.stringify(stored).length <= MAX_STORED_LENGTH ? stored : undefined;
}
