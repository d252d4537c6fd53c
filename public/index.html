<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" content="#F8F9FA" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
        <title>Drum Practice Log</title>
        <link rel="manifest" href="/app/manifest.json" />
        <link rel="apple-touch-icon" href="/app/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #f8f9fa;
            }
            #root {
                display: flex;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #121212;
                }
            }
        </style>
        <script src="/app/register-service-worker.js" defer></script>
    </head>
    <body>
        <noscript>Drum Practice Log needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
