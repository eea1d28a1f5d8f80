import type { CommonServerOptions, Connect, Plugin } from 'vite';
import { offlineCookie } from './offlineCookie';

export interface Addresses {
  /** 0 takes any free port. */
  port: number;
  apiUrl: string;
  controlUrl: string;
}

const dropCallsWhileOffline: Connect.NextHandleFunction = (request, _response, next) => {
  const offline = request.headers.cookie?.includes(offlineCookie(request.socket.localPort ?? 0));

  if (offline && request.url?.startsWith('/api/')) request.socket.destroy();
  else next();
};

// The web view can read the link's callback address only on the origin of PUBLIC_URL.
const moveToLocalhost: Connect.NextHandleFunction = (request, response, next) => {
  const port = request.socket.localPort;

  if (request.url === '/' && request.headers.host === `127.0.0.1:${port}`) {
    response.writeHead(307, { location: `http://localhost:${port}/` }).end();
  } else next();
};

// On loopback, compressing the built app takes longer than sending it as it is.
const skipCompression: Connect.NextHandleFunction = (request, _response, next) => {
  delete request.headers['accept-encoding'];
  next();
};

export function phoneNetwork(): Plugin {
  const install = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use(moveToLocalhost).use(dropCallsWhileOffline).use('/assets', skipCompression);
  };

  return { name: 'halto:phone-network', configureServer: install, configurePreviewServer: install };
}

export function serverOptions({ port, apiUrl, controlUrl }: Addresses): CommonServerOptions {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) },
      '/dev/': { target: controlUrl },
    },
  };
}
