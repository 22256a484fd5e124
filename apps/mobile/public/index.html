<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="dark" />
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-width: thin;
            }
            :focus-visible {
                outline: 2px solid CanvasText;
                outline-offset: -2px;
            }
            /* Fields show focus with their frame, and a dialog by being open. */
            :is(input, textarea, [aria-modal]):focus-visible {
                outline: none;
            }
        </style>
    </head>
    <body>
        <noscript>Care Chat needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
