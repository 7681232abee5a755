<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Conference talks</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Conference talks</h1>
<table>
  <tr><td>Opening words</td><td><a href="/any/t1_480p.mp4">SD</a> <a href="/any/t1_1080p.mp4">HD (1.2 GB)</a></td></tr>
  <tr><td>Mending nets</td><td><a href="/any/t2_480p.mp4">SD</a> <a href="/any/t2_1080p.mp4">HD (0.9 GB)</a></td></tr>
</table>
<a href="/wiki/File:Nets.webm">About this file</a>
</body>
</html>
