/* eslint-env browser */

const REQUEST_TIMEOUT_MS = 15_000;
const ROLE_LABELS = { retailer: 'Retailer', picker: 'Picker' };
const FALLBACK_MESSAGE = 'We couldn’t reach Pickbay. Check your connection and try again.';
const ERROR_MESSAGES = {
  required: 'Enter your email address.',
  invalid_email: 'Enter an email address like name@example.com.',
  too_short: 'Use at least 8 characters.',
  too_long: 'That’s too long. Try something shorter.',
  password_too_long: 'That’s too long. Try something shorter.',
  too_many_mails: 'We’ve sent several links already. Check your inbox, or try again in 15 minutes.',
};

const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
const getElement = id => document.getElementById(id);

/** Resolves to `{ body }` on success, and otherwise to `{ errorCode }`. */
async function postJson(path, payload) {
  try {
    const response = await fetch(`../auth/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(payload),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = response.status === 204 ? null : await response.json();
    return response.ok ? { body } : { errorCode: body.fieldErrors[0]?.code ?? body.code };
  } catch {
    return { errorCode: 'network' };
  }
}

function showView(viewId, heading, summary) {
  for (const view of document.querySelectorAll('.card')) {
    view.hidden = view.id !== viewId;
  }
  document.title = `${heading} · Pickbay`;
  getElement('heading').textContent = heading;
  getElement('summary').textContent = summary;
  getElement('heading').focus();
}

function showInvalidView() {
  showView(
    'invalid-view',
    'This link no longer works',
    'It has expired, was already used, or was replaced by a newer one. We can send you another.',
  );
}

function showFormError(form, errorCode) {
  const input = form.querySelector('input:not([readonly])');
  form.querySelector('.error').textContent = ERROR_MESSAGES[errorCode] ?? FALLBACK_MESSAGE;
  input.setAttribute('aria-invalid', 'true');
  input.focus();
}

/** Runs `submit` for each submission of the form, with its button disabled meanwhile. */
function handleSubmit(formId, submit) {
  const form = getElement(formId);
  form.addEventListener('submit', async event => {
    event.preventDefault();
    const button = form.querySelector('.primary');
    button.disabled = true;
    await submit(form);
    button.disabled = false;
  });
}

async function inspectLink() {
  const { body: link, errorCode } = await postJson('link/inspect', { token });
  if (errorCode === 'link_invalid' || errorCode === 'too_long') {
    showInvalidView();
    return;
  }
  if (errorCode) {
    showView('failure-view', 'Something went wrong', FALLBACK_MESSAGE);
    return;
  }
  getElement('email').value = link.email;
  getElement('success-email').textContent = link.email;
  getElement('success-role').textContent = ROLE_LABELS[link.role];
  if (link.purpose === 'invite') {
    showView('password-view', `Welcome to ${link.storeName}`, 'Choose a password to finish setting up your account.');
  } else {
    showView('password-view', 'Choose a new password', 'You’ll be signed out on every device.');
  }
}

handleSubmit('password-view', async form => {
  const { errorCode } = await postJson('link/redeem', { token, password: getElement('password').value });
  if (errorCode === 'link_invalid') {
    showInvalidView();
  } else if (errorCode) {
    showFormError(form, errorCode);
  } else {
    showView('success-view', 'You’re all set', 'Your password is saved. Here’s how to sign in.');
  }
});

handleSubmit('invalid-view', async form => {
  const email = getElement('request-email').value;
  const { errorCode } = await postJson('reset', { email });
  if (errorCode) {
    showFormError(form, errorCode);
  } else {
    showView(null, 'Check your email', `If ${email} has a Pickbay account, a new link is on its way.`);
  }
});

getElement('toggle-password').addEventListener('click', event => {
  const input = getElement('password');
  const wasHidden = input.type === 'password';
  input.type = wasHidden ? 'text' : 'password';
  event.currentTarget.textContent = wasHidden ? 'Hide' : 'Show';
});
getElement('retry').addEventListener('click', inspectLink);
// A newer link that opens in the same tab differs only in its fragment, which loads no page.
window.addEventListener('hashchange', () => location.reload());

inspectLink();
