<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Catalogue</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<script>fetch('/api/catalogue', { method: 'POST', body: '{}' }).then((reply) => reply.json());</script>
</body>
</html>
