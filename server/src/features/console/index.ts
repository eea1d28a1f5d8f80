import { Hono, type MiddlewareHandler } from 'hono';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { CONSOLE_PATH, isConsolePath } from '../../http/consolePath';
import { answerErrors, toApiError } from '../../http/errors';
import { serveAssets } from './assets';
import { serveCheckIns } from './pages/checkIns';
import { serveConversations } from './pages/conversations';
import { serveRefunds } from './pages/refunds';
import { askToSignIn, errorPage } from './pages/refusals';
import { serveSignIn } from './pages/signIn';
import { serveTaxiBus } from './pages/taxiBus';
import { serveThread } from './pages/thread';
import { serveTickets } from './pages/tickets';
import { closeSession, forgetExpiredSessions, signedInStaff } from './sessions';
import { createSite, type ConsoleDeps, type PageContext, type Pages, type Site } from './site';

const [NONE, SELF] = [["'none'"], ["'self'"]];

const strictHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: NONE,
    scriptSrc: SELF,
    styleSrc: SELF,
    fontSrc: SELF,
    connectSrc: SELF,
    formAction: SELF,
    baseUri: NONE,
    frameAncestors: NONE,
  },
  // With no referrer at all, browsers would blank the Origin that the CSRF check reads.
  referrerPolicy: 'same-origin',
  // That binds the whole host, so it is for the proxy that ends TLS to set.
  strictTransportSecurity: false,
  xFrameOptions: 'DENY',
});

function requireStaff(site: Site): MiddlewareHandler {
  return async (context: PageContext, next) => {
    const staffEmail = await signedInStaff(site, context);
    if (!staffEmail) return askToSignIn(site, context);

    context.set('staffEmail', staffEmail);
    return next();
  };
}

function createPages(site: Site): Pages {
  const pages: Pages = new Hono();
  pages.use(strictHeaders, csrf({ origin: new URL(site.settings.publicUrl).origin }));

  serveAssets(pages);
  serveSignIn(pages, site);

  pages.use(requireStaff(site));
  serveConversations(pages, site);
  serveThread(pages, site);
  serveTaxiBus(pages, site);
  serveTickets(pages, site);
  serveRefunds(pages, site);
  serveCheckIns(pages, site);
  pages.post('/sign-out', async context => {
    await closeSession(site, context);
    return context.redirect(site.link('/sign-in'), 303);
  });
  return pages;
}

function serveConsole({ pages: router }: Api, site: Site): void {
  router.route(CONSOLE_PATH, createPages(site));
  router.get(`${CONSOLE_PATH}/`, context => context.redirect(site.link('')));

  // On the whole router, since its limits on rate and size refuse before the console is reached.
  const logAndAnswer = answerErrors(site.log);
  router.onError((error, context) => {
    const asJson = logAndAnswer(error, context);
    return isConsolePath(context.req.path) ? errorPage(site, context, toApiError(error)) : asJson;
  });
}

export function createConsole(deps: ConsoleDeps): Feature {
  const site = createSite(deps);

  return {
    routes: api => serveConsole(api, site),
    cronJobs: [
      {
        name: 'forget_staff_sessions',
        cron: '47 2 * * *',
        run: now => forgetExpiredSessions(site, now),
      },
    ],
  };
}
