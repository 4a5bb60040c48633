{% extends "documents/templates/base.html" %}

{# The page count is unknown while a long table is laid out in batches. #}
{% block page_count %}
{% if first_page_number == 1 and is_last_batch %}{{ super() }}{% endif %}
{% endblock %}

{% block style %}
@page { size: A4 {{ "landscape" if document.is_landscape else "portrait" }}; }
{% if first_page_number > 1 %}
@page :first {
  counter-reset: page {{ first_page_number }};
  @top-center { content: element(running-header); }
}
{% endif %}
{% endblock %}

{# A page that is read alone still names its account and period. #}
{% block running_details %}
<div>
{% for label, value in document.details %}
{{ label }}: {{ format_cell(value) }}{{ "" if loop.last else " | " }}
{% endfor %}
</div>
{% endblock %}

{% block header %}
{% if first_page_number == 1 %}
{{ super() }}
<table class="details">
  <tr>
    {% for label, value in document.details %}
    <td><div class="label">{{ label }}</div>{{ format_cell(value) }}</td>
    {% endfor %}
    <td><div class="label">{{ translate(labels.CURRENCY) }}</div>{{ formatter.currency_name }}</td>
  </tr>
</table>
{% endif %}
{% endblock %}

{% block content %}
<table class="report">
  <thead>
    <tr>
      {% for column in document.columns %}
      <th class="{{ column.kind }}" style="width: {{ 100 * column.get_width() / total_width }}%">{{ column.label }}</th>
      {% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for row in rows %}
    <tr id="row-{{ loop.index0 }}" class="{{ row.style }}">
      {% if row.style == "heading" %}
      <td colspan="{{ document.columns | length }}">{{ format_cell(row.cells[0]) }}</td>
      {% else %}
      {% for value in row.cells %}
      {% set kind = document.columns[loop.index0].kind %}
      <td class="{{ kind }} {{ detect_direction(value) }}">{{ format_cell(value, kind) }}</td>
      {% endfor %}
      {% endif %}
    </tr>
    {% endfor %}
  </tbody>
</table>
{% if is_last_batch and document.signature_labels %}
<table class="signatures">
  <tr>
    {% for label in document.signature_labels %}
    <td><div>{{ label }}</div></td>
    {% endfor %}
  </tr>
</table>
{% endif %}
{% endblock %}
