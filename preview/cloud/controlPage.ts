import { escapeHtml, page, refuse, type Routes } from './http';
import type { StandIn } from './standIn';

const SWITCHES: Record<string, (cloud: StandIn) => void> = {
  'Go offline': cloud => (cloud.offline = true),
  'Go behind a web filter': cloud => (cloud.filtered = 200),
  'Go online': cloud => Object.assign(cloud, { offline: false, filtered: null }),
  'Fail the next upload with 503, twice': cloud => cloud.faults.push('503', '503'),
  'Be full for the next upload': cloud => cloud.faults.push('full'),
  'Revoke every sign-in': cloud =>
    [cloud.drive, cloud.dropbox].forEach(({ signIns }) => signIns.revokeAll()),
};

/** For the demo: what has arrived, and buttons that make the stand-in fail. */
export const controlRoutes = (cloud: StandIn): Routes => ({
  'GET /control': () => {
    const buttons = Object.keys(SWITCHES).map(
      name => `<button name=do value="${name}">${name}</button>`,
    );
    const lists = Object.entries({ 'Google Drive': cloud.drive, Dropbox: cloud.dropbox }).map(
      ([provider, { files }]) => {
        const rows = files.map(({ owner, folder, name, bytes }) =>
          escapeHtml(`${folder}/${name} (${bytes.length} bytes, ${owner})`),
        );
        return `<h2>In place of ${provider}</h2>${rows.join('<br>') || 'No files.'}`;
      },
    );
    return page(
      'Stand-in cloud',
      `<p>It is ${
        cloud.offline ? 'offline' : cloud.filtered ? 'filtered' : 'online'
      }. Files are kept until the demo stops.</p>
      <form method=post>${buttons.join(' ')}</form>${lists.join('')}`,
    );
  },

  'POST /control': ({ body }) => {
    const asked = new URLSearchParams(String(body)).get('do');
    const [, flip] = Object.entries(SWITCHES).find(([name]) => name === asked) ?? refuse(400, '');
    flip(cloud);
    return { status: 303, headers: { Location: '/control' } };
  },
});
