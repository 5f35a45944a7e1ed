<!doctype html>
{{/* Tables and inline styles, because many mail clients support nothing else. */}}
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F1F5F9;font-family:'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word">
  <tr>
    <td style="padding:28px;border-radius:24px 24px 0 0;background-color:#132B66;background-image:linear-gradient(120deg,#081430,#132B66,#1E3A8A)">
      <div style="color:#F5C451;font-size:13px;font-weight:700;letter-spacing:1.5px">PICKBAY</div>
      <h1 style="margin:10px 0 0;color:#FFFFFF;font-size:24px;line-height:31px">{{.Heading}}</h1>
    </td>
  </tr>
  <tr>
    <td style="padding:12px 28px 28px;border-radius:0 0 24px 24px;background:#FFFFFF;color:#0F172A;font-size:16px;line-height:24px">
      {{- range .Paragraphs}}
      <p style="margin:16px 0 0;white-space:pre-wrap">{{.}}</p>
      {{- end}}
      {{- if .Details}}
      <div style="margin-top:20px;padding:4px 16px 16px;border-radius:16px;background:#F1F5F9">
        {{- range .Details}}
        <div style="margin-top:12px;color:#475569;font-size:13px;line-height:18px">{{.Label}}</div>
        <div style="font-size:15px;font-weight:700">{{.Value}}</div>
        {{- end}}
      </div>
      {{- end}}
      {{- with .Action}}
      <a href="{{.URL}}" style="display:block;margin-top:24px;padding:16px;border-radius:16px;background:#1E3A8A;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{.Label}}</a>
      <p style="margin:16px 0 0;color:#475569;font-size:13px;line-height:19px">If the button doesn’t work, open this address:<br><span style="color:#1E3A8A;word-break:break-all">{{.URL}}</span></p>
      {{- end}}
    </td>
  </tr>
  {{- with .Footnote}}
  <tr>
    <td style="padding:16px 28px;color:#475569;font-size:13px;line-height:19px;text-align:center">{{.}}</td>
  </tr>
  {{- end}}
</table>
</body>
</html>
