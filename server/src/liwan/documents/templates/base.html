<!doctype html>
<html lang="{{ formatter.locale }}" dir="{{ 'rtl' if formatter.locale == 'ar' else 'ltr' }}">
  {% set company_name = formatter.company.get_name(formatter.locale) %}
  {% set digits = "arabic-indic" if formatter.has_arabic_digits else "decimal" %}
  <head>
    <meta charset="utf-8" />
    <title>{{ title }}</title>
    <style>
      @page {
        @bottom-center {
          direction: {{ "rtl" if formatter.locale == "ar" else "ltr" }};
          content: "{{ translate(labels.PAGE) }} " counter(page, {{ digits }})
            {% block page_count scoped %}
            " {{ translate(labels.PAGE_COUNT_SEPARATOR) }} " counter(pages, {{ digits }})
            {% endblock %};
        }
      }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <div class="running-header">
      {{ format_text(company_name) }} – {{ title }}
      {% block running_details scoped %}{% endblock %}
    </div>
    {% block header scoped %}
    <header>
      <p class="company">{{ format_text(company_name) }}</p>
      <h1>{{ title }}</h1>
    </header>
    {% endblock %}
    {% block content %}{% endblock %}
  </body>
</html>
