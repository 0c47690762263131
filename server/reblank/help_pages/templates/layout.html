{% set labels = {
  "en": {
    "app": "Reblank",
    "tabs": {"help": "Help", "privacy": "Privacy", "terms": "Terms"},
    "titles": {"help": "Help", "privacy": "Privacy Policy", "terms": "Terms"},
    "contact": "Contact us",
    "contact_hint": "Write to us with a question or a request about your data.",
  },
  "zh": {
    "app": "再练卷",
    "tabs": {"help": "使用帮助", "privacy": "隐私政策", "terms": "用户协议"},
    "titles": {"help": "使用帮助", "privacy": "隐私政策", "terms": "用户协议"},
    "contact": "联系我们",
    "contact_hint": "有任何问题，或想查阅、更正、删除你的数据，请给我们写信。",
  },
}[language] -%}
<!doctype html>
<html lang="{{ 'zh-Hans' if language == 'zh' else 'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ labels.titles[page] }} · {{ labels.app }}</title>
  <style>{% include "style.css" %}</style>
</head>
<body>
  <header>
    <div class="column">
      <div class="brand">
        {{ labels.app }}
        {% if language == "zh" %}
        <a href="{{ page }}?lang=en" lang="en">English</a>
        {% else %}
        <a href="{{ page }}?lang=zh" lang="zh-Hans">简体中文</a>
        {% endif %}
      </div>
      <h1>{{ labels.titles[page] }}</h1>
      <nav>
        {% for name, label in labels.tabs.items() %}
        <a href="{{ name }}?lang={{ language }}"{% if name == page %} aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
    </div>
  </header>
  <main class="column">
    {% block content %}{% endblock %}
    <section>
      <h2>{{ labels.contact }}</h2>
      <p>{{ labels.contact_hint }}</p>
      <a class="button" href="mailto:{{ support_email }}">{{ support_email }}</a>
    </section>
  </main>
</body>
</html>
