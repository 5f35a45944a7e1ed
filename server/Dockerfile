FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -tags=nomsgpack -trimpath -ldflags=-s -o /pickbay ./cmd/pickbay

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /pickbay /pickbay
ENV METRICS_ADDRESS=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/pickbay"]
CMD ["serve"]
