<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Voice Shopping List</title>
    <meta name="theme-color" content="#4E2E53" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" type="image/png" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/web-icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f6f8fa;
        scrollbar-color: #8d879680 transparent;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* The notebook's paper, there before any script. It lies behind the app, which covers it. */
      #blank-page {
        position: fixed;
        z-index: -1;
        inset: calc(96px + env(safe-area-inset-top)) 12px calc(84px + env(safe-area-inset-bottom)) 20px;
        max-width: 528px;
        margin: auto;
        border-top: 5px solid #c1e300;
        border-radius: 6px 20px 20px 6px;
        box-shadow:
          2px 3px 0 #e9e2c8,
          3px 6px 12px #3c284029;
        background:
          linear-gradient(#f2b8b5 0 0) 29px 0 / 1px 100% no-repeat,
          linear-gradient(#fffdf0 47px, #cfe0ee 0) 0 0 / 100% 48px;
      }
      #blank-page::after {
        content: 'Opening the notebook…';
        color: #4e2e53;
        font:
          18px/64px system-ui,
          sans-serif;
        margin-left: 44px;
        animation: unwritten 0.6s step-end;
      }
      #blank-page::before {
        content: '';
        position: absolute;
        inset: 9px auto 9px -13px;
        width: 32px;
        background: 0 0 / 32px 44px space
          url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 44' fill='none' stroke-linecap='round'%3E%3Cpath d='M25 22h.01' stroke='%235c5260' stroke-width='9'/%3E%3Cpath d='M12 26C1 27 1 19 12 19Q20 19 25 22' stroke='%238d8796' stroke-width='4'/%3E%3C/svg%3E");
      }
      /* A quick start is over before the words show. */
      @keyframes unwritten {
        from {
          color: transparent;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Voice Shopping List needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="blank-page" aria-hidden="true"></div>
    <div id="root"></div>
  </body>
</html>
