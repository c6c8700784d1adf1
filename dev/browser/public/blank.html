<!doctype html>
<title>A page without the app, from which scripts erase its storage</title>
