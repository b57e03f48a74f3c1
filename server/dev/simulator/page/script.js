// The server renders all markup. This script submits forms and refreshes the [data-live] elements.
const REFRESH_INTERVAL_MS = 1000;
const TOAST_DURATION_MS = 4000;

const toast = document.getElementById('toast');
let toastTimer;

function showToast(text, isError) {
  toast.textContent = text;
  toast.className = isError ? 'error' : '';
  toast.hidden = false;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.hidden = true), TOAST_DURATION_MS);
}

async function refreshLiveElements() {
  const response = await fetch(location.href);
  const html = await response.text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  for (const updated of page.querySelectorAll('[data-live]')) {
    const current = document.getElementById(updated.id);
    if (current.innerHTML !== updated.innerHTML) {
      current.replaceChildren(...updated.childNodes);
    }
  }
}

async function submitForm(form, submitter) {
  const url = submitter?.getAttribute('formaction') ?? form.action;
  const body = new URLSearchParams(new FormData(form, submitter));
  const response = await fetch(url, { method: 'POST', body });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  showToast(form.dataset.success, false);
  if ('reset' in form.dataset && url === form.action) {
    form.reset();
  }
  await refreshLiveElements();
}

async function pollServer() {
  if (!document.hidden) {
    await refreshLiveElements().catch(() =>
      showToast('The dev server is not reachable.', true),
    );
  }
  setTimeout(pollServer, REFRESH_INTERVAL_MS);
}

document.addEventListener('submit', event => {
  if (event.target.dataset.success) {
    event.preventDefault();
    submitForm(event.target, event.submitter).catch(error =>
      showToast(error.message, true),
    );
  }
});
document.addEventListener('change', event =>
  event.target.closest('[data-submit-on-change]')?.requestSubmit(),
);
await pollServer();
