import { readFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Connect } from 'vite';
import type { AnnouncedService } from '../src/store/camera/model/cameras';
import { standInHosts } from './cloud/standIn';
import { FONT_FILES } from './fonts';
import { attachRelay } from './relay';

interface Options {
  /** A built page. */
  outDir: string;
  port?: number;
  /** What discovery finds. Read at each request. */
  services?: AnnouncedService[];
  /** The stand-in cloud's address. Without one, the providers are not set up. */
  cloudUrl?: string;
}

function routes({ services = [], cloudUrl }: Options): Connect.NextHandleFunction {
  const bodies = new Map<string | undefined, () => string | Buffer>([
    ['/preview/services', () => JSON.stringify(services)],
    ['/preview/cloud', () => JSON.stringify(standInHosts(cloudUrl))],
    ['/preview/signed-in', () => 'This window closes by itself.'],
    ['/preview/fonts', () => JSON.stringify(Object.keys(FONT_FILES))],
  ]);
  for (const [family, file] of Object.entries(FONT_FILES)) {
    bodies.set(`/preview/fonts/${family}`, () => readFileSync(file));
  }
  return (request, response, next) => {
    const body = bodies.get(request.url?.split('?')[0]);
    return body ? response.end(body()) : next();
  };
}

/** Serves a page on loopback, with what the browser's adapters need. */
export async function servePreview(options: Options) {
  const { outDir, port = 0 } = options;
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir },
    preview: { host: '127.0.0.1', port, strictPort: true, cors: false },
    plugins: [
      {
        name: 'preview-routes',
        configurePreviewServer({ middlewares }) {
          middlewares.use(routes(options));
        },
      },
    ],
  });
  attachRelay(server.httpServer as Server);
  const url = `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`;
  return { url, close: () => server.close() };
}
