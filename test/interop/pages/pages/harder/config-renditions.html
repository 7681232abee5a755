<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Watch</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<script>
  // was: file: '/media/episode-1.mp4'
  const quotes = /['"]/g, settings = {
    advertising: { schedule: [{ offset: 'pre', file: '/media/feature-0419.mp4' }] },
    pattern: '/media/{id}.mp4',
    playlist: [{
      title: 'The ferryman\'s day',
      hoverPreview: '/media/review-8003.mp4',
      sources: [
        { file: '/any/a1f.mp4', label: '360p' },
        { file: '/any/c77.mp4', label: '1080p' },
        { file: '/any/b20.mp4', label: '720p' },
      ],
    }],
  };
</script>
</body>
</html>
