<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFFFF" />
        <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#121417" />
        <title>Daily Menu</title>
        <link rel="icon" href="../assets/icon.svg" />
        <link rel="apple-touch-icon" href="../assets/web/icon-192.png" />
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="stylesheet" href="./page.css" />
        <script type="module" src="./main.ts"></script>
    </head>
    <body>
        <div id="app"></div>
        <noscript>Daily Menu needs JavaScript. <span lang="fr">Daily Menu a besoin de JavaScript.</span></noscript>
    </body>
</html>
