import { randomUUID } from 'node:crypto';
import {
  CHAT_PAGE_SIZE,
  chatBodySchema,
  chatRangeSchema,
  queryNumber,
  type ChatMessage,
} from '@halto/contract';
import { html } from 'hono/html';
import { z } from 'zod';
import type { Conversation } from '../../chat';
import { formField, idInPath, parseInput, parseParam, refusalOf, type RefusedForm } from '../forms';
import type { PageContext, Pages, Site } from '../site';
import { render } from '../views/layout';
import { heading, problem, type Html } from '../views/parts';

const PATH = '/conversations/:id';

function linkTo(site: Site, id: string, action = '', query?: Record<string, string>): string {
  return site.link(`/conversations/${id}${action}`, query);
}

function bubble(site: Site, { sender, body, sentAt, delivered }: ChatMessage): Html {
  const isReply = sender === 'agent';
  const note = [isReply ? 'Staff' : 'Rider', site.time(sentAt), isReply && delivered && 'Read'];

  return html`<div class="message ${sender}">
    <span class="bubble" dir="auto">${body}</span>
    <small>${note.filter(Boolean).join(' · ')}</small>
  </div>`;
}

/** Ends the thread. When messages come, it is replaced by them and by the next one of its kind. */
function poller(site: Site, { id, messages, waitingSince }: Conversation): Html {
  const after = String(messages.at(-1)?.number);
  const doneForm = html`<form method="post" action="${linkTo(site, id, '/done')}">
    <button class="secondary" name="seen" value="${after}">No reply needed</button>
  </form>`;

  return html`<div
    hx-get="${linkTo(site, id, '/news', { after })}"
    hx-trigger="every 2s"
    hx-swap="outerHTML"
  >
    <input type="hidden" form="reply" name="seen" value="${after}" />
    ${waitingSince && doneForm}
  </div>`;
}

/** With autocomplete on, Back would put a reply that was sent into the form again. */
function replyForm(site: Site, id: string, refused?: RefusedForm): Html {
  return html`<form
    id="reply"
    class="stack"
    method="post"
    action="${linkTo(site, id)}"
    autocomplete="off"
  >
    <input type="hidden" name="id" value="${randomUUID()}" />
    ${problem(refused?.error.message)}
    <div
      class="row"
      hx-post="${linkTo(site, id, '/typing')}"
      hx-trigger="input throttle:2s"
      hx-params="none"
    >
      <label class="grow">
        Reply
        <textarea name="body" rows="3" required>${refused?.typed}</textarea>
      </label>
      <button>Send</button>
    </div>
  </form>`;
}

async function showThread(
  site: Site,
  context: PageContext,
  refused?: RefusedForm,
): Promise<Response> {
  const { before } = parseParam(chatRangeSchema, context.req.query());
  const conversation = await site.chat.readConversation(idInPath(context), { before });
  const { id, displayName, email, messages } = conversation;

  const first = messages[0]?.number ?? 1;
  const earlier = linkTo(site, id, '', { before: String(first) });

  // Earlier messages are put in the link's place, which leaves a half-typed reply as it is.
  const body = html`
    ${heading(displayName || email, displayName && email)}
    <section class="card thread" role="log" aria-label="Messages" tabindex="0">
      <div id="messages" class="stack">
        ${first > 1 && html`<a class="button" href="${earlier}" hx-get="${earlier}" hx-select="#messages > *" hx-swap="outerHTML">Earlier messages</a>`}
        ${messages.map(message => bubble(site, message))}
        ${before === undefined && poller(site, conversation)}
      </div>
    </section>
    ${replyForm(site, id, refused)}
  `;
  const status = refused?.error.status;
  return render(site, context, {
    title: 'Conversation',
    section: 'Conversations',
    shape: 'full-height',
    status,
    body,
  });
}

/** The number of the last message that the agent's page showed. */
async function seenNumber(context: PageContext): Promise<number> {
  return parseParam(queryNumber(z.int32()), (await formField(context, 'seen')) || '0');
}

export function serveThread(pages: Pages, site: Site): void {
  pages.get(PATH, context => showThread(site, context));

  pages.get(`${PATH}/news`, async context => {
    const { after = 0 } = parseParam(chatRangeSchema, context.req.query());
    const nextPage = { after, before: after + CHAT_PAGE_SIZE + 1 };
    const news = await site.chat.readConversation(idInPath(context), nextPage);
    if (news.messages.length === 0) return context.body(null, 204);

    return context.html(
      html`${news.messages.map(message => bubble(site, message))} ${poller(site, news)}`,
    );
  });

  pages.post(PATH, async context => {
    const id = idInPath(context);
    const messageId = parseParam(z.uuid(), await formField(context, 'id'));
    const typed = await formField(context, 'body');
    const seen = await seenNumber(context);

    const error = await refusalOf(() =>
      site.chat.reply(id, { id: messageId, body: parseInput(chatBodySchema, typed) }, seen),
    );
    return error
      ? showThread(site, context, { id, typed, error })
      : context.redirect(linkTo(site, id), 303);
  });

  pages.post(`${PATH}/typing`, async context => {
    await site.chat.noteTyping(idInPath(context));
    return context.body(null, 204);
  });

  pages.post(`${PATH}/done`, async context => {
    const id = idInPath(context);
    const seen = await seenNumber(context);

    const error = await refusalOf(() => site.chat.markDone(id, seen));
    return error
      ? showThread(site, context, { id, typed: '', error })
      : context.redirect(site.link(''), 303);
  });
}
