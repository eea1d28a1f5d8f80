// The operator stand-in's "already sent" answer works only if it is made before any server has
// replaced the global Response, which an earlier test file may do.
import '@hono/node-server/utils/response';
