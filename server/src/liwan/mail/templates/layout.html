{% set direction, start, end = ("rtl", "right", "left") if locale == "ar" else ("ltr", "left", "right") %}
<!doctype html>
<html lang="{{ locale }}" dir="{{ direction }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ mail.subject }}</title>
</head>
<body style="margin:0;background:#F5F6F8">
{# Webmail clients drop the attributes of html and body, so the direction is repeated here. #}
<div dir="{{ direction }}" style="max-width:560px;margin:0 auto;padding:24px 16px;text-align:{{ start }};overflow-wrap:break-word;color:#111827;font:15px/24px 'IBM Plex Sans Arabic',Tahoma,Arial,sans-serif">
<p style="margin:0 0 12px;color:#1565C0;font-size:19px;font-weight:700">{{ brand_name or product_name }}</p>
<div style="padding:24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:12px">
<h1 style="margin:0;font-size:20px;line-height:30px">{{ mail.subject }}</h1>
{% for paragraph in mail.paragraphs %}
<p style="margin:12px 0 0;white-space:pre-line">{{ paragraph }}</p>
{% endfor %}
{% if mail.code %}
<p dir="ltr" style="margin:20px 0 0;padding:16px;border-radius:10px;background:#E3F2FD;color:#1565C0;font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center">{{ mail.code }}</p>
{% endif %}
{% for table in mail.tables %}
{% if table.title %}
<h2 style="margin:20px 0 0;font-size:16px">{{ table.title }}</h2>
{% endif %}
<table role="presentation" width="100%" style="margin-top:12px;border-collapse:collapse;table-layout:fixed;font:inherit">
{% for label, value in table.rows %}
<tr>
<td style="padding:8px 0;padding-{{ end }}:12px;border-top:1px solid #E5E7EB;color:#5F6775;text-align:{{ start }}">{{ label }}</td>
<td width="45%" style="padding:8px 0;border-top:1px solid #E5E7EB;font-weight:600;text-align:{{ end }}"><bdi>{{ value }}</bdi></td>
</tr>
{% endfor %}
</table>
{% endfor %}
{% if mail.footnote %}
<p style="margin:20px 0 0;color:#5F6775;font-size:13px;line-height:20px">{{ mail.footnote }}</p>
{% endif %}
</div>
{% if brand_name %}
<p style="margin:12px 0 0;color:#5F6775;font-size:13px">{{ product_name }}</p>
{% endif %}
</div>
</body>
</html>
