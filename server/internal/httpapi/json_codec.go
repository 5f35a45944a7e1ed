package httpapi

import (
	"github.com/bytedance/sonic/encoder"
	"github.com/oapi-codegen/runtime"
)

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with sonic, because encoding/json would take a quarter of an order list's CPU time.
// Requests are small and untrusted, so encoding/json decodes them.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return encoder.Encode(value, encoder.EscapeHTML|encoder.ValidateString|encoder.NoValidateJSONMarshaler)
}
