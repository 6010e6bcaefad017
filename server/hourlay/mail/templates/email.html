{# Tables and inline styles, because mail clients drop style sheets and flexbox. #}
{% set font = "font-family:Inter,-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;" %}
{% macro lines(text) %}{{ text.splitlines() | join("<br>" | safe) }}{% endmacro %}
{% macro table(style="") %}<table role="presentation" width="100%" cellpadding="0" cellspacing="0" border="0" style="{{ style }}">{% endmacro %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:0;background:#F2F2F7;">
{{ table("background:#F2F2F7;") }}<tr><td align="center" style="padding:24px 8px;">
  {{ table("max-width:560px;table-layout:fixed;text-align:left;overflow-wrap:anywhere;font-size:15px;line-height:23px;color:#111114;" ~ font) }}
    <tr><td style="height:6px;font-size:0;line-height:0;background:{{ brand.color }};border-radius:16px 16px 0 0;">&nbsp;</td></tr>
    <tr><td style="padding:24px 20px 28px;background:#FFFFFF;border-radius:0 0 16px 16px;">
      <table role="presentation" cellpadding="0" cellspacing="0" border="0"><tr>
        {% if logo_url %}
        <td style="padding-right:12px;"><img src="{{ logo_url }}" alt="" height="36" style="display:block;height:36px;"></td>
        {% endif %}
        <td style="font-size:15px;line-height:20px;font-weight:600;color:#111114;">
          {{ brand.name }}
          {% if brand.header_text %}
          <div style="font-size:12px;line-height:16px;font-weight:400;color:#66666D;">{{ lines(brand.header_text) }}</div>
          {% endif %}
        </td>
      </tr></table>

      <h1 style="margin:28px 0 0;font-size:24px;line-height:30px;font-weight:700;letter-spacing:-0.3px;">{{ content.heading }}</h1>
      {% if content.subheading %}
      <p style="margin:4px 0 0;color:#66666D;">{{ lines(content.subheading) }}</p>
      {% endif %}
      {% for paragraph in content.paragraphs %}
      <p style="margin:16px 0 0;">{{ lines(paragraph) }}</p>
      {% endfor %}

      {% if content.figures %}
      {{ table("margin-top:24px;background:#F2F2F7;border-radius:12px;") }}<tr>
        {% for figure in content.figures %}
        <td valign="top" style="padding:14px {{ 12 if loop.last else 0 }}px 14px 12px;">
          <div style="font-size:12px;line-height:16px;font-weight:600;color:#66666D;white-space:nowrap;">{{ figure.label }}</div>
          <div style="font-size:18px;line-height:26px;font-weight:700;color:#111114;">{{ figure.value }}</div>
        </td>
        {% endfor %}
      </tr></table>
      {% endif %}

      {% if content.progress_bar %}
      {% set percent = [content.progress_bar.percent, 100] | min %}
      <p style="margin:20px 0 6px;font-size:13px;line-height:18px;color:#66666D;">{{ content.progress_bar.label }}</p>
      <div style="background:#EBEBF0;border-radius:4px;"><div style="width:{{ percent }}%;height:8px;font-size:0;line-height:0;background:{{ brand.color }};border-radius:4px;">&nbsp;</div></div>
      {% endif %}

      {% for section in content.sections %}
      <h2 style="margin:28px 0 8px;font-size:16px;line-height:22px;font-weight:700;">{{ section.title }}</h2>
      {{ table("font-size:15px;line-height:20px;color:#111114;") }}
        {% for item in section.listed_items %}
        <tr>
          <td style="padding:10px 0;border-top:1px solid #E2E2E8;">
            {{ item.title }}
            {% if item.detail %}
            <div style="font-size:13px;line-height:18px;color:#66666D;">{{ item.detail }}</div>
            {% endif %}
          </td>
          <td align="right" valign="top" style="padding:10px 0 10px 12px;border-top:1px solid #E2E2E8;font-weight:600;white-space:nowrap;">{{ item.value }}</td>
        </tr>
        {% endfor %}
        {% if section.omitted_count %}
        <tr><td colspan="2" style="padding:10px 0;border-top:1px solid #E2E2E8;font-size:13px;color:#66666D;">and {{ section.omitted_count }} more</td></tr>
        {% endif %}
      </table>
      {% endfor %}

      {% if content.code %}
      <p style="margin:24px 0 0;padding:18px 8px;background:#F2F2F7;border-radius:12px;text-align:center;font-family:ui-monospace,Menlo,Consolas,monospace;font-size:24px;line-height:30px;font-weight:700;letter-spacing:1px;">{{ content.code }}</p>
      {% endif %}
      {% if content.button %}
      <p style="margin:24px 0 0;"><a href="{{ content.button.url }}" style="display:block;padding:13px 20px;background:{{ brand.color }};border-radius:12px;color:{{ button_color }};text-align:center;font-size:16px;font-weight:600;text-decoration:none;">{{ content.button.label }}</a></p>
      {% endif %}
      {% if content.footnote %}
      <p style="margin:24px 0 0;font-size:13px;line-height:19px;color:#66666D;">{{ content.footnote }}</p>
      {% endif %}
    </td></tr>
    <tr><td align="center" style="padding:16px 24px 0;font-size:12px;line-height:18px;color:#66666D;">{{ lines(brand.footer_text or brand.name) }}</td></tr>
  </table>
</td></tr></table>
</body>
</html>
