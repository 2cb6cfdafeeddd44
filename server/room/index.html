<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Leeward</title>
        <link rel="stylesheet" href="room.css" />
        <script type="module" src="main.js"></script>
    </head>
    <body>
        <video id="other" autoplay playsinline muted disablepictureinpicture></video>
        <video id="self" autoplay playsinline muted disablepictureinpicture></video>
        <audio id="voice" autoplay></audio>
    </body>
</html>
