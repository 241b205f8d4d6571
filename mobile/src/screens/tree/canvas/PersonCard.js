import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Monogram from '../../../components/Monogram';
import Picture from '../../../components/Picture';
import Tap from '../../../components/Tap';
import { PILL, themed, tint, useColors } from '../../../theme';
import { capitalizeText, formatLifespan, formatPersonName, formatShortName } from '../../../utils/persons';
import { usePersonPhoto } from '../PersonAvatar';
import { getGenerationColors } from './appearance';

// A card has a fixed size and is scaled by the camera, so its text ignores the font size settings.
const CardText = (props) => <Text allowFontScaling={false} selectable={false} numberOfLines={1} {...props} />;

/** A person at their layout position. A compact card shows only the portrait and first name. */
function PersonCard({ card, person, kinshipText, isCompact, isOwn, isHighlighted, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const { holder, photoId } = usePersonPhoto(person);
  const generationColors = getGenerationColors(colors, card.generation);
  const name = formatPersonName(person);
  const nameLines = person.givenName && person.surname ? [person.givenName, person.surname] : [name];
  const lifespan = formatLifespan(person);

  const borderColor = isHighlighted ? colors.aqua : generationColors.fill;
  const cardStyle = {
    left: card.x - card.width / 2,
    top: card.y - card.height / 2,
    width: card.width,
    height: card.height,
    borderColor,
    boxShadow:
      isHighlighted || isOwn
        ? `0 0 0 4px ${tint(borderColor, 0.35)}, 0 0 24px ${tint(borderColor, 0.6)}`
        : undefined,
  };

  return (
    <Tap
      testID="person-card"
      label={[name, kinshipText, lifespan].filter(Boolean).join(', ')}
      // Focusing an off-screen card would scroll the canvas element. Keyboards use the list of people instead.
      tabIndex={-1}
      style={[styles.card, cardStyle, person.unknown && styles.placeholder]}
      onPress={() => onPress(person.id)}
    >
      <View
        style={[
          styles.portrait,
          isCompact && styles.largePortrait,
          { backgroundColor: tint(generationColors.fill, 0.16) },
        ]}
      >
        <Monogram
          letter={person.unknown ? '?' : [...name][0].toUpperCase()}
          fontSize={isCompact ? 32 : 22}
          color={generationColors.text}
        />
        {photoId && <Picture holder={holder} id={photoId} style={StyleSheet.absoluteFill} />}
      </View>
      {isCompact ? (
        <CardText style={styles.largeName}>{formatShortName(person).split(' ')[0]}</CardText>
      ) : (
        <>
          {nameLines.map((line, index) => (
            <CardText key={index} numberOfLines={nameLines.length === 1 ? 2 : 1} style={styles.name}>
              {line}
            </CardText>
          ))}
          {kinshipText !== '' && (
            <CardText numberOfLines={2} style={[styles.kinship, { color: generationColors.text }]}>
              {capitalizeText(kinshipText)}
            </CardText>
          )}
          {lifespan !== '' && <CardText style={styles.lifespan}>{lifespan}</CardText>}
        </>
      )}
    </Tap>
  );
}

export default memo(PersonCard);

const TEXT = { maxWidth: '100%', textAlign: 'center' };

const useStyles = themed((colors) => ({
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: 7,
    paddingHorizontal: 3,
    borderRadius: 18,
    borderWidth: 1.5,
    backgroundColor: colors.panel,
  },
  placeholder: { borderStyle: 'dashed', borderColor: colors.faint, backgroundColor: colors.page },
  portrait: {
    width: 52,
    height: 52,
    marginBottom: 2,
    borderRadius: PILL,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    // Prevents the browser from starting an image drag instead of a pan.
    pointerEvents: 'none',
  },
  largePortrait: { width: 70, height: 70, marginTop: 4, marginBottom: 6 },
  name: { ...TEXT, fontSize: 11, lineHeight: 12.5, fontWeight: '700', color: colors.heading },
  largeName: { ...TEXT, fontSize: 17, lineHeight: 22, fontWeight: '700', color: colors.heading },
  kinship: { ...TEXT, fontSize: 9.5, lineHeight: 10.5, fontWeight: '600' },
  lifespan: { ...TEXT, fontSize: 9, lineHeight: 11, color: colors.supporting },
}));
