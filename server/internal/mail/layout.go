package mail

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt"))
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html"))
)

// Content is what a mail says, as plain text. ReplyTo, Details, Action and Footnote are optional.
type Content struct {
	To         string
	ReplyTo    string
	Subject    string
	Heading    string
	Paragraphs []string
	Details    []Detail
	Action     *Action
	Footnote   string
}

// Detail is one labelled value, shown below the paragraphs.
type Detail struct {
	Label string
	Value string
}

// Action is a link that is shown as a button.
type Action struct {
	Label string
	URL   string
}

// RenderMessage lays content out in text and in HTML.
func RenderMessage(content Content) (Message, error) {
	var text, html strings.Builder
	if err := errors.Join(textLayout.Execute(&text, content), htmlLayout.Execute(&html, content)); err != nil {
		return Message{}, fmt.Errorf("render mail: %w", err)
	}
	return Message{To: content.To, ReplyTo: content.ReplyTo, Subject: content.Subject, Text: text.String(), HTML: html.String()}, nil
}
