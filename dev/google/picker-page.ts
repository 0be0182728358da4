import { html } from 'hono/html';
import { renderPage } from '@/server/http/page';
import { ACCOUNTS } from './accounts';

/** The form posts to the page's own address, which keeps the authorization request's query. */
export function renderPickerPage() {
  const buttons = Object.entries(ACCOUNTS).map(
    ([name, { email }]) =>
      html`<button name="account" value="${name}" data-testid="account-${name}">${email}</button>`
  );
  return renderPage(
    'en',
    'Choose an account',
    html`<p>This page stands in for Google during development. The first account is an admin.</p>
      <form method="post">${buttons}</form>`
  );
}
