# NOT YET BUILT: no image has been made from this file.
#   docker build --tag bookbag-server server

FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/target \
    cargo build --release --locked --bin bookbag-server \
    && cp target/release/bookbag-server /bookbag-server

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        ca-certificates poppler-utils tesseract-ocr tesseract-ocr-eng tesseract-ocr-osd \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --no-create-home bookbag \
    && install --directory --owner=bookbag /var/lib/bookbag/files
COPY --from=build /bookbag-server /usr/local/bin/

USER 10001
ENV HTTP_ADDRESS=0.0.0.0:8080 \
    INBOUND_SMTP_ADDRESS=0.0.0.0:2525 \
    FILE_STORE=/var/lib/bookbag/files
VOLUME /var/lib/bookbag/files
EXPOSE 8080 2525
ENTRYPOINT ["bookbag-server"]
CMD ["serve"]
