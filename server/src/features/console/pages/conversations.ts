import { queryNumber } from '@halto/contract';
import { html } from 'hono/html';
import { z } from 'zod';
import type { ListedConversation } from '../../chat';
import { parseParam } from '../forms';
import type { Pages, Site } from '../site';
import { render } from '../views/layout';
import { badge, heading, orEmpty, type Html } from '../views/parts';

const pageSchema = queryNumber(z.int32().min(1)).default(1);

function row(site: Site, conversation: ListedConversation): Html {
  const { id, displayName, email, waitingSince, lastSentAt, lastSender, excerpt } = conversation;
  const state = waitingSince
    ? badge([`Waiting since ${site.time(waitingSince)}`, 'warning'])
    : html`<small>${site.time(lastSentAt)}</small>`;

  // With an id, the link keeps the focus when the list is refreshed.
  return html`<a id="conversation-${id}" href="${site.link(`/conversations/${id}`)}">
    <span class="spread">
      <span
        ><strong dir="auto">${displayName || email}</strong>
        <small>${displayName && email}</small></span
      >
      ${state}
    </span>
    <span class="excerpt">${lastSender === 'agent' && 'Staff: '}${excerpt}</span>
  </a>`;
}

function describeQueue(waiting: number): string {
  if (waiting === 0) return 'Nobody is waiting for an answer.';
  return `${waiting} ${waiting === 1 ? 'rider is' : 'riders are'} waiting for an answer.`;
}

export function serveConversations(pages: Pages, site: Site): void {
  const linkTo = (page: number): string => site.link('', { page: String(page) });

  pages.get('/', async context => {
    const page = parseParam(pageSchema, context.req.query('page'));
    const { conversations, waiting, hasMore } = await site.chat.listConversations(page);

    const rows = conversations.map(conversation => row(site, conversation));
    const list = rows.length > 0 ? [html`<div class="card list">${rows}</div>`] : [];
    const body = html`<div
      id="queue"
      class="stack"
      hx-get="${linkTo(page)}"
      hx-trigger="every 5s"
      hx-select="#queue"
      hx-select-oob="#open-requests"
      hx-swap="outerHTML"
    >
      ${heading('Conversations', describeQueue(waiting))}
      ${orEmpty(list, 'No conversations here. New ones appear by themselves.')}
      <div class="row">
        ${page > 1 && html`<a id="previous" class="button" href="${linkTo(page - 1)}">Previous page</a>`}
        ${hasMore && html`<a id="next" class="button" href="${linkTo(page + 1)}">Next page</a>`}
      </div>
    </div>`;
    return render(site, context, { title: 'Conversations', section: 'Conversations', body });
  });
}
