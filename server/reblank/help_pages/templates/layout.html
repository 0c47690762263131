{% set labels = {
  "en": {"app": "Reblank", "help": "Help", "privacy": "Privacy", "terms": "Terms", "contact": "Contact us"},
  "zh": {"app": "再练卷", "help": "帮助", "privacy": "隐私政策", "terms": "用户协议", "contact": "联系我们"},
}[language] -%}
<!doctype html>
<html lang="{{ 'zh-Hans' if language == 'zh' else 'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ labels[page] }} · {{ labels.app }}</title>
  <style>
    :root {
      --background: #f8fafc; --surface: #ffffff; --text: #0f172a; --secondary: #475569;
      --link: #00704b; --header: linear-gradient(135deg, #008659, #006a49);
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0b1220; --surface: #172133; --text: #f1f5f9; --secondary: #c2ccda;
        --link: #5fe3b3; --header: linear-gradient(135deg, #075c42, #06392e);
      }
    }
    body { margin: 0; background: var(--background); color: var(--text); font: 1rem/1.6 system-ui, sans-serif; }
    header { background: var(--header); color: #fff; border-radius: 0 0 28px 28px; }
    header > div, main { max-width: 40rem; margin: auto; padding: 20px; }
    header p { margin: 8px 0 0; font-weight: 600; }
    h1 { margin: 0 0 16px; font-size: 1.75rem; line-height: 1.25; }
    nav { display: flex; flex-wrap: wrap; gap: 8px; }
    nav a { padding: 10px 16px; border-radius: 999px; background: #00261a4d; color: #fff; text-decoration: none; }
    nav a[aria-current] { background: #fff; color: #00704b; font-weight: 600; }
    section { margin-bottom: 12px; padding: 16px 20px; border-radius: 18px; background: var(--surface); }
    h2 { margin: 0; font-size: 1.0625rem; }
    section p, section ul { margin: 8px 0 0; color: var(--secondary); overflow-wrap: anywhere; }
    ul { padding-left: 20px; }
    section a { color: var(--link); }
  </style>
</head>
<body>
  <header>
    <div>
      <p>{{ labels.app }}</p>
      <h1>{{ labels[page] }}</h1>
      <nav>
        {% for name in ["help", "privacy", "terms"] %}
        <a href="{{ name }}?lang={{ language }}"{% if name == page %} aria-current="page"{% endif %}>{{ labels[name] }}</a>
        {% endfor %}
      </nav>
    </div>
  </header>
  <main>
    {% block content %}{% endblock %}
    <section>
      <h2>{{ labels.contact }}</h2>
      <p><a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
    </section>
  </main>
</body>
</html>
