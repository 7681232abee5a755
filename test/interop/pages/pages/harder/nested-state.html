<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Island TV</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<script>
  (self.chunks = []).push([1, "7:[\"$\",\"div\",null,{\"video\":{\"title\":\"Ferry \\\"Sigrid\\\" \\u0026 crew\",\"url\":\"http://{{OTHER}}/files/ferry.mp4?e=4102444800\\u0026h=9f2c\"}}]\n"]);
</script>
</body>
</html>
