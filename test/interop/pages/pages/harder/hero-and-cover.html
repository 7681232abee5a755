<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Walking on a glacier</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<video src="/media/harbour.mp4" muted autoplay playsinline aria-hidden="true" class="hero-background"></video>
<h1>Walking on a glacier</h1>
<div class="player" data-options='{"media":{"mp4":"\/media\/glacier.mp4"}}'><button aria-label="Play"></button></div>
</body>
</html>
