//! The OpenAPI document, generated from the handlers.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::live_update::ServerMessage;

#[derive(OpenApi)]
#[openapi(
    info(title = "Bookbag API", description = "The API of the Bookbag app."),
    components(schemas(ErrorBody, ServerMessage)),
    security(("accessToken" = [])),
)]
struct BaseDocument;

pub fn build_openapi() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(super::build_api_router().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "accessToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("Any error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
