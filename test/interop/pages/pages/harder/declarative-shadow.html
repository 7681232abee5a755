<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Otters at play</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Otters at play</h1>
<div><template shadowrootmode="open"><video controls preload="none" src="/media/shadow-otters.mp4#t=0.1"></video></template></div>
</body>
</html>
