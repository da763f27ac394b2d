<!doctype html>
<html lang="en">
	<head>
		<meta charset="UTF-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<link rel="icon" href="data:," />
	</head>
	<body>
		<div id="root"></div>
		<script type="module" src="/main.jsx"></script>
	</body>
</html>
