<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
  <style>
    :root {
      color-scheme: light dark;
      --page: #F8FAFC; --card: #FFFFFF; --border: #E2E8F0;
      --text: #0F172A; --secondary: #475569; --primary: #047857; --on-primary: #FFFFFF;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --page: #020617; --card: #0F172A; --border: #26334A;
        --text: #F8FAFC; --secondary: #CBD5E1; --primary: #10B981; --on-primary: #020617;
      }
    }
    body {
      margin: 0; padding: 48px 20px; background: var(--page); color: var(--text);
      font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
    }
    main { max-width: 420px; margin: 0 auto; }
    header { color: var(--primary); font-size: 22px; font-weight: 800; }
    h1 { margin: 20px 0 8px; font-size: 28px; line-height: 1.2; font-weight: 800; }
    p, dt { color: var(--secondary); }
    p { margin: 0 0 20px; }
    dl {
      margin: 0 0 20px; padding: 16px 16px 4px;
      background: var(--card); border: 1px solid var(--border); border-radius: 10px;
    }
    dt { font-size: 14px; }
    dd { margin: 0 0 12px; font-weight: 700; }
    a {
      display: block; margin-bottom: 20px; padding: 16px; border-radius: 8px; font-weight: 700;
      background: var(--primary); color: var(--on-primary); text-align: center; text-decoration: none;
    }
    a:active { opacity: 0.8; }
  </style>
</head>
<body>
  <main>
    <header>Berm</header>
    <h1>{{ heading }}</h1>
    {% block content %}
    <p>{{ explanation }}</p>
    {% endblock %}
  </main>
</body>
</html>
