import { Notice } from '../../component/Notice';

export function UnreadablePhoto({ error }: { error: string | null }) {
  return error === null ? null : <Notice title="This photo cannot be shown" detail={error} />;
}
