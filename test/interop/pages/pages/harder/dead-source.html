<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>The bowline</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>The bowline</h1>
<video controls preload="metadata">
  <source src="/media/removed.mp4" type="video/mp4">
  <source src="/media/knots-bowline.webm" type="video/webm">
</video>
<audio src="/media/linked-concert.mp4" controls></audio>
</body>
</html>
