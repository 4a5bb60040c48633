{% extends "documents/templates/base.html" %}

{% macro row(label) %}
<tr>
  <td class="caption">{{ label.en }}</td>
  <td class="value">{{ caller() }}</td>
  <td class="caption arabic">{{ label.ar }}</td>
</tr>
{% endmacro %}

{% macro both(text) %}{{ text.en }} / {{ format_text(text.ar) }}{% endmacro %}

{% macro user_text(text) %}
<div class="{{ detect_direction(text) }}">{{ format_text(text) }}</div>
{% endmacro %}

{% block style %}
header table, .voucher { width: 100%; table-layout: fixed; }
header td { vertical-align: top; }
.arabic { direction: rtl; text-align: right; }
.voucher td { padding: 2.6mm 2mm; border-bottom: 0.5pt solid #e5e7eb; overflow-wrap: break-word; }
.voucher .caption { width: 26mm; color: #5f6775; }
.voucher .value { font-size: 11pt; text-align: center; }
.total { padding: 2mm; border-radius: 2mm; background: #e3f2fd; font-size: 20pt; font-weight: 600; }
.void {
  margin-bottom: 4mm; padding: 2mm; border: 1.5pt solid #c62828; color: #c62828;
  font-size: 16pt; font-weight: 600; text-align: center;
}
{% endblock %}

{% block header %}
<header>
  <table>
    <tr>
      <td>
        <p class="company">{{ format_text(formatter.company.name_en) }}</p>
        <h1>{{ texts.title.en }}</h1>
      </td>
      <td class="arabic">
        <p class="company">{{ format_text(formatter.company.name_ar) }}</p>
        <h1>{{ texts.title.ar }}</h1>
      </td>
    </tr>
  </table>
</header>
{% endblock %}

{% block content %}
{% if receipt.voided_at %}<div class="void">{{ both(texts.void) }}</div>{% endif %}
<table class="voucher">
  {% call row(texts.number) %}{{ number }}{% endcall %}
  {% call row(texts.date) %}{{ format_date(receipt.date) }}{% endcall %}
  {% call row(texts.tenant) %}{{ user_text(receipt.tenant_name) }}{% endcall %}
  {% call row(texts.amount) %}
  <div class="total">{{ formatter.company.currency }} {{ format_amount(receipt.amount) }}</div>
  {% endcall %}
  {% call row(texts.words) %}
  <div>{{ words.en }}</div>
  <div class="rtl">{{ words.ar }}</div>
  {% endcall %}
  {% call row(texts.purpose) %}{{ both(purpose) }}{% endcall %}
  {% call row(texts.unit) %}
  {{ format_text(receipt.building_name) }} – {{ format_code(receipt.unit_code) }}
  {% endcall %}
  {% call row(texts.contract) %}{{ contract_number }}{% endcall %}
  {% call row(texts.method) %}{{ both(payment_method) }}{% endcall %}
  {% if receipt.reference %}
  {% call row(texts.reference) %}{{ format_code(receipt.reference) }}{% endcall %}
  {% endif %}
</table>
<table class="signatures">
  <tr>
    <td><div>{{ both(texts.receiver) }}</div></td>
    <td><div>{{ both(texts.stamp) }}</div></td>
  </tr>
</table>
{% endblock %}
