//! The job that mails an invite.

use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use url::Url;
use uuid::Uuid;

use super::is_pending;
use crate::entity::member::{self, Role};
use crate::entity::{household, invite};
use crate::mailer::OutboundMail;
use crate::state::App;

const INVITE_LINK: &str = "bookbag://invite";

/// An invite that is no longer pending is not sent.
pub async fn send_invite(app: &App, invite_id: Uuid) -> anyhow::Result<()> {
    let invite = invite::Entity::find_by_id(invite_id)
        .one(&app.database)
        .await?;
    let Some(invite) = invite.filter(|invite| is_pending(invite, app.now())) else {
        return Ok(());
    };
    let row = member::Entity::find()
        .filter(member::Column::HouseholdId.eq(invite.household_id))
        .filter(member::Column::Role.eq(Role::Owner))
        .find_also_related(household::Entity)
        .one(&app.database)
        .await?;
    let Some((owner, Some(household))) = row else {
        return Ok(());
    };
    let mail = build_mail(invite, &owner.display_name, &household)?;
    app.services.mailer.send(mail).await
}

fn build_mail(
    invite: invite::Model,
    owner_name: &str,
    household: &household::Model,
) -> anyhow::Result<OutboundMail> {
    let invite::Model {
        email,
        code,
        expires_at,
        ..
    } = invite;
    let link = Url::parse_with_params(INVITE_LINK, [("code", &code), ("email", &email)])?;
    let expiry = expires_at
        .with_timezone(&household.get_time_zone())
        .format("%A %-d %B");
    let household_name = &household.name;
    Ok(OutboundMail {
        subject: format!("{owner_name} has invited you to Bookbag"),
        body: format!(
            "{owner_name} has invited you to join {household_name} on Bookbag, \
             which turns school letters into one shared plan.\n\n\
             Your invite code is {code}\n\n\
             Install Bookbag, sign in and enter the code. Or open this link on your phone:\n\
             {link}\n\n\
             The code works once, with {email}, until {expiry}.\n\n\
             If you don't know {owner_name}, you can ignore this email.\n"
        ),
        to: email,
    })
}
