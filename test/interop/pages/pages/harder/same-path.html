<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Two lessons</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Two lessons</h1>
<section><video src="/any/get.mp4?token=a81" controls preload="none"></video><h2>Casting off</h2></section>
<section><video src="/any/get.mp4?token=f03" controls preload="none"></video><h2>Coming alongside</h2></section>
</body>
</html>
