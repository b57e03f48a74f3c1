<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Reset your password · Kinbell</title>
<style nonce="{{.StyleNonce}}">
  :root {
    color-scheme: light dark;
    --base: #eef2f8; --teal: #b5dee3; --sky: #8db8f0; --periwinkle: #b4cbf0;
    --surface: #fff; --text: #0f172a; --secondary: #475569; --border: #8492a6; --accent: #2563eb;
    --primary: #0d4c92; --primary-surface: #e6f0ff; --on-primary: #fff; --danger: #b91c1c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --base: #0b1220; --teal: #0f3b43; --sky: #183a78; --periwinkle: #111f3d;
      --surface: #162033; --text: #f1f5f9; --secondary: #a3b1c6; --border: #6b7c99; --accent: #6ea8ff;
      --primary: #8ec2ff; --primary-surface: #1b2d4f; --on-primary: #08203f; --danger: #fca5a5;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100vh; padding: 40px 20px; color: var(--text);
    display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 24px;
    font: 1rem/1.45 Inter, system-ui, sans-serif;
    background: radial-gradient(at 0 0, var(--teal), transparent 55%), radial-gradient(at 100% 0, var(--sky), transparent 50%),
      radial-gradient(at 0 100%, var(--periwinkle), transparent 50%), var(--base);
  }
  header { display: flex; align-items: center; gap: 12px; color: var(--primary); font-size: 1.75rem; font-weight: 700; }
  main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
  main { width: 100%; max-width: 420px; padding: 24px; border-radius: 24px; background: var(--surface); box-shadow: 0 8px 24px rgb(15 23 42 / 16%); }
  h1 { font-size: 1.375rem; line-height: 1.25; }
  p { color: var(--secondary); }
  label { display: block; margin-bottom: 6px; font-size: 0.875rem; font-weight: 600; }
  input { width: 100%; min-height: 52px; padding: 12px 16px; border: 1px solid var(--border); border-radius: 12px; background: none; color: inherit; font: inherit; }
  input[readonly] { min-height: 0; padding: 0; border: 0; border-radius: 0; color: var(--secondary); text-overflow: ellipsis; }
  input[aria-invalid] { border: 2px solid var(--danger); }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
  .hint, .error { margin-top: 6px; font-size: 0.875rem; }
  .error { color: var(--danger); }
  .notice { padding: 12px 16px; border-radius: 16px; background: var(--primary-surface); color: var(--primary); font-size: 0.875rem; }
  .button {
    display: grid; place-items: center; min-height: 54px; padding: 8px 12px; border: 0; border-radius: 16px; cursor: pointer;
    background: var(--primary); color: var(--on-primary); font: inherit; font-size: 1.0625rem; font-weight: 600; text-decoration: none;
  }
  .button:active { opacity: 0.7; }
</style>
</head>
<body>
<header>
  <svg width="56" height="56" viewBox="0 0 100 100" aria-hidden="true">
    <linearGradient id="logo" x2="1" y2="1"><stop stop-color="#2b7bea"/><stop offset="1" stop-color="#0d3b78"/></linearGradient>
    <rect width="100" height="100" rx="28" fill="url(#logo)"/>
    <circle cx="50" cy="51" r="34" fill="none" stroke="#fff" stroke-opacity="0.42" stroke-width="2.6"/>
    <g fill="#7de3f4"><circle cx="50" cy="17" r="5.4"/><circle cx="20.6" cy="68" r="5.4"/><circle cx="79.4" cy="68" r="5.4"/></g>
    <path fill="#fff" d="M50 31c-8.6 0-14 6.4-14 15v6c0 3-1.6 5.2-3.6 7.6c-1 1.3-.2 3 1.4 3h32.4c1.6 0 2.4-1.7 1.4-3c-2-2.4-3.6-4.6-3.6-7.6v-6c0-8.6-5.4-15-14-15ZM44.4 65.6a5.6 5.6 0 0 0 11.2 0Z"/>
  </svg>
  Kinbell
</header>
<main>
{{if .IsDone}}
  <h1>Your password is changed</h1>
  <p>You’re now signed out on every phone.</p>
  <p class="notice">Sign in again with your new password. Until you do, alerts won’t reach your phone.</p>
  <a class="button" href="kinbell://">Open Kinbell</a>
{{else if .IsLinkInvalid}}
  <h1>This link no longer works</h1>
  <p>A reset link works once and lasts an hour. To get a new one, open Kinbell and tap “Forgot password?”.</p>
  <a class="button" href="kinbell://">Open Kinbell</a>
{{else}}
  <h1>Choose a new password</h1>
  {{with .FormError}}<p class="error" role="alert">{{.}}</p>{{end}}
  <form method="post">
    {{with .Email}}
    <div>
      <label for="email">Account</label>
      <input id="email" type="email" autocomplete="username" value="{{.}}" readonly>
    </div>
    {{end}}
    <div>
      <label for="password">New password</label>
      <input id="password" name="password" type="password" autocomplete="new-password" minlength="8" required aria-describedby="password-note" {{if .PasswordError}}aria-invalid="true"{{end}}>
      {{with .PasswordError}}<p id="password-note" class="error" role="alert">{{.}}</p>{{else}}<p id="password-note" class="hint">At least 8 characters.</p>{{end}}
    </div>
    <div>
      <label for="confirmation">Type it again</label>
      <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" enterkeyhint="done" required {{if .ConfirmationError}}aria-invalid="true" aria-describedby="confirmation-note"{{end}}>
      {{with .ConfirmationError}}<p id="confirmation-note" class="error" role="alert">{{.}}</p>{{end}}
    </div>
    <p class="notice">This signs you out on every phone. Sign in again afterwards to keep getting alerts.</p>
    <button class="button">Change password</button>
  </form>
{{end}}
</main>
</body>
</html>
