<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Down the canal</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Down the canal</h1>
<script>var e=function(t){return t.replace(/"/g,"&quot;").replace(/^https?:\/\//,"")},n=innerWidth/2,c={w:n/3,src:"/archive/2019/clips/canal.mp4"};</script>
</body>
</html>
